import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import { usePlatform } from '@/platform/PlatformContext';

import { findSlip } from '../slipInput';

interface SlipScan {
  /** Opens the bill if `text` holds a valid slip, and returns whether it does. */
  submitText(text: string): boolean;
  pickImage(): void;
  isReadingImage: boolean;
  hasImageFailed: boolean;
}

export function useSlipScan(): SlipScan {
  const navigation = useAppNavigation();
  const today = useToday();
  const { camera, documentPicker, files, haptics } = usePlatform();
  // The camera reports the same slip in every frame until the screen closes.
  const hasSubmittedRef = useRef(false);

  function submitText(text: string): boolean {
    const result = findSlip(text, today);
    if (result.success && !hasSubmittedRef.current) {
      hasSubmittedRef.current = true;
      haptics.playFeedback('success');
      navigation.popTo('PayBill', { line: result.data.line });
    }
    return result.success;
  }

  async function scanPickedImage(): Promise<'canceled' | 'found' | 'notFound'> {
    const file = await documentPicker.pickImage();
    if (file === null) return 'canceled';
    const texts = await camera.scanImage(file.uri).finally(() => files.deleteFile(file.uri));
    return texts.some(submitText) ? 'found' : 'notFound';
  }

  const imageScan = useMutation({ mutationFn: scanPickedImage });

  return {
    submitText,
    pickImage: () => imageScan.mutate(),
    isReadingImage: imageScan.isPending,
    hasImageFailed: imageScan.isError || imageScan.data === 'notFound',
  };
}
