import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import type { Confirmation } from '@/services/feedback';

import { Button } from './Button';
import { Card } from './Card';
import { MessageBubble } from './MessageBubble';
import { Row } from './Row';
import { Typography } from './Typography';

export function ConfirmationDialog({
  title,
  message,
  quotedText,
  confirmLabel,
  cancelLabel,
  isDestructive,
  respond,
}: Confirmation): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(title);

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      respond(false);
      return true;
    });
    return () => subscription.remove();
  }, [respond]);

  return (
    <View
      aria-modal
      role="alertdialog"
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: colors.overlay }]}
    >
      <Card style={styles.dialog}>
        <Typography role="heading" variant="titleMedium" isCentered>
          {title}
        </Typography>
        <ScrollView tabIndex={0} alwaysBounceVertical={false} style={styles.message}>
          <Typography variant="controlLabel" color="textSecondary" isCentered selectable>
            {message}
          </Typography>
          {quotedText !== undefined && <MessageBubble text={quotedText} style={styles.quotedText} />}
        </ScrollView>
        <Row gap={spacing.lg} style={styles.buttons}>
          {cancelLabel !== null && (
            <View style={styles.button}>
              <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={() => respond(false)} />
            </View>
          )}
          <View style={styles.button}>
            <Button
              variant={isDestructive ? 'destructiveFilled' : 'primary'}
              label={confirmLabel}
              onPress={() => respond(true)}
            />
          </View>
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '80%',
    gap: spacing.md,
    padding: spacing.xxl,
    borderRadius: radii.bottomSheet,
  },
  message: { flexGrow: 0, marginBottom: spacing.lg },
  quotedText: { marginTop: spacing.lg },
  // Each button takes half of the row. With a longer label they stack, the confirm button on top.
  buttons: { flexWrap: 'wrap-reverse' },
  button: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
