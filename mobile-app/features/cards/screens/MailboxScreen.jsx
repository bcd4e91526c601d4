import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListScreen, Tabs } from '../../../components/index.js';
import { BAR_MAX_FONT_SCALE } from '../../../constants/theme.js';
import { useMe } from '../../profile/index.js';
import { CardRow } from '../components/CardRow.jsx';
import { OccasionPrompt } from '../components/OccasionPrompt.jsx';
import { useCardList, useUnreadCardCount } from '../hooks/useCards.js';

/** The route param `box` is 'inbox' or 'sent'. */
export function MailboxScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { partnerName: name } = useMe();
  const box = route.params?.box ?? 'inbox';
  const { query, cards } = useCardList(box);
  const unreadCount = useUnreadCardCount();
  const openComposer = () => navigation.navigate('CardForm');

  return (
    <ListScreen
      title={t('navigation.Mailbox')}
      actions={
        <Button
          small
          maxFontScale={BAR_MAX_FONT_SCALE}
          icon={Pencil}
          title={t('mailbox.compose')}
          onPress={openComposer}
        />
      }
      toolbar={
        <Tabs
          labels={{ inbox: t('mailbox.inbox', { count: unreadCount }), sent: t('mailbox.sent') }}
          value={box}
          onChange={(value) => navigation.setParams({ box: value })}
        />
      }
      query={query}
      items={cards}
      renderItem={(card) => <CardRow card={card} isSent={box === 'sent'} />}
      empty={
        <EmptyState
          icon={Mail}
          title={t(`mailbox.empty.${box}`)}
          body={t(`mailbox.emptyBody.${box}`, { name })}
          actionLabel={t('cardForm.addEntry')}
          onAction={openComposer}
        />
      }
    >
      <OccasionPrompt />
    </ListScreen>
  );
}
