import { memo, type ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Icon, ProgressBar, Row, Typography } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { usePassDisplay } from '@/hooks/access/usePassDisplay';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import type { AccessPass } from '@/services/access/queries';
import { createPassToken, getPassWindow, WINDOW_SECONDS } from '@/utils/access/passToken';

const QR_CODE_SIZE = 232;

/** The rotating QR code and its countdown. It needs no connection. */
export function PassCode({ personId, pass }: { personId: string; pass: AccessPass }): ReactElement {
  const { t } = useTranslation();
  const { windowIndex, remainingSeconds } = getPassWindow(useNow(1000) + pass.clockOffsetMs);
  usePassDisplay();
  return (
    <View style={styles.container}>
      <QrImage token={createPassToken({ personId, keyId: pass.keyId, signingKey: pass.signingKey, windowIndex })} />
      <View style={styles.progress}>
        <ProgressBar
          isCompact
          segments={[
            { value: remainingSeconds, color: 'primary' },
            { value: WINDOW_SECONDS - remainingSeconds, color: 'border' },
          ]}
        />
      </View>
      <Row gap={spacing.sm}>
        <Icon name="sync-outline" size={18} color="primaryText" />
        <Typography>
          <Trans
            i18nKey="access.pass.countdown"
            values={{ remainingSeconds }}
            components={{ highlight: <Typography color="primaryText" isStrong style={styles.seconds} /> }}
          />
        </Typography>
      </Row>
      <Typography variant="bodySmall" color="textSecondary" isCentered>
        {t('access.pass.hint')}
      </Typography>
    </View>
  );
}

// The countdown renders every second, and the code changes once a minute.
const QrImage = memo(function QrImage({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('access.pass.codeLabel')}
      style={[styles.quietZone, { backgroundColor: colors.paper }]}
    >
      <QRCode value={token} size={QR_CODE_SIZE} color={colors.qrForeground} backgroundColor={colors.paper} />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs },
  // Four modules of the code, which is the margin that the QR specification requires.
  quietZone: { padding: 26, borderRadius: radii.card },
  progress: { width: QR_CODE_SIZE, marginVertical: spacing.md },
  seconds: { fontVariant: ['tabular-nums'] },
});
