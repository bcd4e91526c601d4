import CheckCheck from 'lucide-react-native/icons/check-check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListScreen } from '../../../components/index.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { DONE_KEY } from '../services/wishQueries.js';
import { WishRow } from './WishRow.jsx';

export function DoneWishList({ toolbar, query, items, onToggle, onEdit }) {
  const { t } = useTranslation();
  const { cache } = useAccount();
  // Every tick refetches each loaded page, so later pages are dropped when this view closes.
  useEffect(() => () => cache.dropLaterPages(DONE_KEY), [cache]);

  return (
    <ListScreen
      title={t('navigation.WishList')}
      toolbar={toolbar}
      gap={2}
      query={query}
      items={items}
      renderItem={(item) => <WishRow item={item} onToggle={onToggle} onEdit={onEdit} />}
      empty={
        <EmptyState
          icon={CheckCheck}
          title={t('wishList.doneEmpty')}
          body={t('wishList.doneEmptyBody')}
        />
      }
    />
  );
}
