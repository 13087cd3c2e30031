import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconText, Row, Touchable, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { usePeriodFormatter } from '@/hooks/vehicles/usePeriodFormatter';
import type { DisplayedRequest } from '@/services/vehicles/waitingOverlay';
import { joinDetails } from '@/utils/text';

import { RequestStatusBadge } from './RequestStatusBadge';

interface RequestCardProps {
  request: DisplayedRequest;
  showsRequester: boolean;
}

export function RequestCard({ request, showsRequester }: RequestCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPeriod } = usePeriodFormatter();
  const { requester, vehicle, driver } = request;
  return (
    <Touchable onPress={() => navigation.navigate('VehicleRequestDetail', { requestId: request.id })}>
      <Card style={styles.card}>
        <Row isJustified wraps>
          <Typography variant="titleMedium" numberOfLines={2}>
            {request.destination}
          </Typography>
          <RequestStatusBadge request={request} />
        </Row>
        <Typography variant="bodySmall" numberOfLines={1}>
          {request.purpose}
        </Typography>
        <IconText icon="time-outline">{formatPeriod(request)}</IconText>
        <IconText icon="people-outline">
          {joinDetails(
            showsRequester && joinDetails(requester.name, requester.departmentName),
            t('common.personCount', { count: request.passengers }),
          )}
        </IconText>
        {vehicle && request.state !== 'cancelled' && (
          <IconText icon="car-outline" color="primaryText">
            {joinDetails(vehicle.plate, driver?.person.name)}
          </IconText>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
