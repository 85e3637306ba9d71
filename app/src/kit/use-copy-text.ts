import { setStringAsync } from 'expo-clipboard';
import { useToast } from './toast/use-toast';

/** Returns a function that copies `text` to the clipboard and shows `confirmation`. */
export function useCopyText(): (text: string, confirmation: string) => void {
  const { showToast, showError } = useToast();
  return (text, confirmation) => {
    setStringAsync(text)
      .then((isCopied) => showToast(isCopied ? confirmation : 'Copying is not allowed here'))
      .catch(showError);
  };
}
