import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PassCard } from '@/components/access/PassCard';
import { EmptyState, Icon, ListCard, ListRow, QueryView, Screen, ScrollContent, Section } from '@/components/ui';
import { dividerInsets } from '@/constants/theme';
import { useAccessPass } from '@/hooks/access/useAccessPass';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { PassDoor } from '@/services/api/generated';

export function AccessPassScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAccessPass();
  return (
    <Screen title={t('access.pass.title')}>
      <QueryView query={query} skeleton="pass">
        {(pass) => (
          <ScrollContent onRefresh={query.refetch}>
            {pass.doors.length > 0 ? (
              <>
                <PassCard pass={pass} />
                <GrantedDoors doors={pass.doors} />
              </>
            ) : (
              <EmptyState
                icon="lock-closed-outline"
                title={t('access.pass.emptyTitle')}
                message={t('access.pass.emptyMessage')}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function GrantedDoors({ doors }: { doors: PassDoor[] }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormatter();
  return (
    <Section title={t('access.pass.doors')} trailing={t('access.doorCount', { count: doors.length })}>
      <ListCard dividerInset={dividerInsets.icon}>
        {doors.map(({ id, name, lastEntryAt }) => (
          <ListRow
            key={id}
            leading={<Icon name="checkmark-circle-outline" color="success" />}
            title={name}
            value={lastEntryAt ? t('access.pass.lastEntry', { time: formatInstant(lastEntryAt) }) : undefined}
          />
        ))}
      </ListCard>
    </Section>
  );
}
