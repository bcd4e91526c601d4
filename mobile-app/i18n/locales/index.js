import * as en from './en/index.js';
import * as es from './es/index.js';
import * as fr from './fr/index.js';
import * as zhHant from './zh-Hant/index.js';

const mergeMessages = (messageGroups) => Object.assign({}, ...Object.values(messageGroups));

export const CATALOGS = {
  en: mergeMessages(en),
  es: mergeMessages(es),
  fr: mergeMessages(fr),
  'zh-Hant': mergeMessages(zhHant),
};
