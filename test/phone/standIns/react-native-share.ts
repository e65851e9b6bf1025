import { Platform } from 'react-native';

import { offer, shareSheet } from '../support/shareSheet';

interface Options {
  url?: string;
  urls?: string[];
  failOnCancel?: boolean;
  saveToFiles?: boolean;
}

async function open({ url, urls = [url!], failOnCancel = true, saveToFiles }: Options) {
  offer('react-native-share', urls);
  if (shareSheet.answer === 'send') return { success: true, message: '' };
  if (saveToFiles && Platform.OS === 'ios') throw new Error('CANCELLED');
  if (failOnCancel) throw new Error('User did not share');
  return { success: false, dismissedAction: true, message: 'CANCELED' };
}

export default { open };
