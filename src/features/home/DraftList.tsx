import Mic from 'lucide-react-native/icons/mic';
import PencilLine from 'lucide-react-native/icons/pencil-line';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { formatDate } from '../../core/format';
import { useDrafts } from '../../documents/hooks';
import { useAppNavigation } from '../routes';

export function DraftList() {
  const navigation = useAppNavigation();
  const drafts = useDrafts();
  if (drafts.length === 0) return null;
  return (
    <Card hasDividers>
      {drafts.map(({ id, title, origin, updatedAt }) => (
        <ListRow
          key={id}
          chip={
            origin === 'typed' ? { icon: PencilLine, color: 'cyan' } : { icon: Mic, color: 'pink' }
          }
          title={title.trim() || (origin === 'typed' ? 'Untitled draft' : 'Dictated draft')}
          subtitle={`Continue draft · ${formatDate(updatedAt)}`}
          onPress={() => navigation.navigate('TextCreator', { draftId: id })}
        />
      ))}
    </Card>
  );
}
