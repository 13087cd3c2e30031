import { useNavigation } from '@react-navigation/native';

import { CallButton } from '@/components/people/CallButton';
import type { ListRowProps } from '@/components/ui';
import type { PersonResponse } from '@/services/api/generated';

/** Return a list's `getRowProps` for rows that open the person's detail and have a call button. */
export function useContactRowProps(): (person: PersonResponse) => Partial<ListRowProps> {
  const navigation = useNavigation();
  return (person) => ({
    actions: <CallButton person={person} />,
    onPress: () => navigation.navigate('PersonDetail', { personId: person.id }),
  });
}
