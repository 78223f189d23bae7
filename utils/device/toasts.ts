import Toast from 'react-native-toast-message';
import { announce } from './announce';

export function showNotice(message: string): void {
  Toast.show({ type: 'notice', text1: message, position: 'bottom' });
  announce(message);
}

export function hideToast(): void {
  Toast.hide();
}

function showFailure(message: string) {
  // At the top, where no keyboard can cover it.
  Toast.show({ type: 'failure', text1: message, position: 'top' });
  announce(message);
}

export const FAILED = Symbol('failed');

function reportingFailure(message: string) {
  return <Result>(work: Promise<Result>): Promise<Result | typeof FAILED> =>
    work.catch(error => {
      console.warn(message, error);
      showFailure(message);
      return FAILED;
    });
}

export const trySave = reportingFailure("Couldn't save, try again");
export const tryLoad = reportingFailure("Couldn't load, try again");
