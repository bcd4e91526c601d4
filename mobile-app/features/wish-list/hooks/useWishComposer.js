import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useDevice } from '../../../context/KissmileContext.jsx';
import { useCategoryLookup } from '../../item-categories/index.js';
import { useMe } from '../../profile/index.js';
import { createWishAddWrite } from '../services/index.js';
import { parseWishInput } from '../services/wishInput.js';
import { useQueueWishWrite } from './useQueueWishWrite.js';

const DRAFT_NAME = 'wish/new';
const EMPTY_DRAFT = { text: '' };

const countLines = (text) => text.split('\n').length;

/** The state of the add field. `feedback` is `{ error }`, `{ message }` or empty. */
export function useWishComposer(openItems) {
  const { t } = useTranslation();
  const me = useMe();
  const { drafts } = useAccount();
  const { haptics } = useDevice();
  const queueWrite = useQueueWishWrite();
  const findCategory = useCategoryLookup();
  const draft = useStore(drafts.store, (all) => all[DRAFT_NAME] ?? EMPTY_DRAFT);
  const [feedback, setFeedback] = useState({});

  // Events can arrive before the next render, so handlers read the store instead of `draft`.
  const getLatestDraft = () => drafts.store.getState()[DRAFT_NAME] ?? EMPTY_DRAFT;
  const updateDraft = (changes) => drafts.set(DRAFT_NAME, { ...getLatestDraft(), ...changes });

  function formatResult(newTexts, duplicateCount) {
    const count = newTexts.length;
    if (count === 0) return t('wishList.duplicate');
    if (duplicateCount > 0) return t('wishList.addedWithDuplicates', { count, duplicateCount });
    return t('wishList.added', { count, text: newTexts[0] });
  }

  async function submitDraft() {
    const { text: typed, category } = getLatestDraft();
    const { error, newTexts, duplicateCount } = parseWishInput(typed, openItems);
    if (error) return setFeedback({ error });

    // Cleared before the writes are stored, so that typing the next item can start at once.
    drafts.set(DRAFT_NAME, null);
    if (newTexts.length + duplicateCount === 0) return;
    const results = await Promise.all(
      newTexts.map((text) =>
        queueWrite(createWishAddWrite(me, { text, category: category ?? findCategory(text) })),
      ),
    );
    const failedTexts = newTexts.filter((text, index) => !results[index]);
    if (failedTexts.length > 0)
      return updateDraft({ text: [...failedTexts, getLatestDraft().text].join('\n').trim() });
    haptics.tap();
    setFeedback({ message: formatResult(newTexts, duplicateCount) });
  }

  function changeText(text) {
    const hasNewLines = countLines(text) > countLines(getLatestDraft().text);
    updateDraft({ text });
    setFeedback({});
    if (hasNewLines) submitDraft();
  }

  return {
    text: draft.text,
    category: draft.category ?? findCategory(draft.text),
    feedback,
    changeText,
    changeCategory: (category) => updateDraft({ category }),
    submitDraft,
  };
}
