import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../components/ListRow';
import { formatNumber } from '../formatCount';

export function SavePasswordsRow({ notInBrowserCount }: { notInBrowserCount: number }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="saveFile"
      title="Save updated passwords"
      subtitle={
        notInBrowserCount > 0
          ? `${formatNumber(notInBrowserCount)} to bring back to your browser`
          : 'None waiting for your browser'
      }
      hasChevron
      onPress={() => navigation.navigate('SavePasswords')}
    />
  );
}
