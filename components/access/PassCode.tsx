import { memo, type ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Icon, ProgressBar, Row, Typography } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { usePassDisplay } from '@/hooks/access/usePassDisplay';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import type { AccessPass } from '@/services/access/queries';
import { createPassToken, getPassWindow, WINDOW_SECONDS } from '@/utils/access/passToken';

const MAX_CODE_SIZE = 232;
// Four modules of the code, which is the margin that the QR specification requires.
const QUIET_ZONE = 26;
// The padding of the screen and of the card, and the quiet zone.
const CODE_INSET = 2 * spacing.xl + QUIET_ZONE;

/** The rotating QR code and its countdown. It needs no connection. */
export function PassCode({ personId, pass }: { personId: string; pass: AccessPass }): ReactElement {
  const { t } = useTranslation();
  const { windowIndex, remainingSeconds } = getPassWindow(useNow(1000) + pass.clockOffsetMs);
  const size = Math.min(MAX_CODE_SIZE, useWindowDimensions().width - 2 * CODE_INSET);
  const token = createPassToken({ personId, keyId: pass.keyId, signingKey: pass.signingKey, windowIndex });
  usePassDisplay();
  return (
    <View style={styles.container}>
      <QrImage token={token} size={size} />
      <View style={[styles.progress, { width: size }]}>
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
const QrImage = memo(function QrImage({ token, size }: { token: string; size: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('access.pass.codeLabel')}
      style={[styles.quietZone, { backgroundColor: colors.paper }]}
    >
      <QRCode value={token} size={size} color={colors.qrForeground} backgroundColor={colors.paper} />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs },
  quietZone: { padding: QUIET_ZONE, borderRadius: radii.card },
  progress: { marginVertical: spacing.md },
  seconds: { fontVariant: ['tabular-nums'] },
});
