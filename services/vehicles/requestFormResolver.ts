import type { Resolver } from 'react-hook-form';

import { i18n } from '@/config/i18n';
import { createFormResolver } from '@/services/api/formResolver';
import type { VehicleRequestCreate } from '@/services/api/generated';
import { validateVehicleRequestCreate } from '@/services/api/generated/validators.gen';
import { findPeriodError, MAX_REQUEST_DAYS } from '@/utils/vehicles/period';

const resolveSchema = createFormResolver(validateVehicleRequestCreate);

export const resolveRequestForm: Resolver<VehicleRequestCreate> = async (values, context, options) => {
  const result = await resolveSchema(values, context, options);
  const periodError = values.startAt && values.endAt && findPeriodError(values, Date.now());
  if (!periodError) {
    return result;
  }
  const message = i18n.t(`vehicles.form.periodErrors.${periodError}`, { days: MAX_REQUEST_DAYS });
  return { values: {}, errors: { ...result.errors, endAt: { type: periodError, message } } };
};
