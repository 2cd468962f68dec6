import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../redux/hooks';
import { addPhoto } from '../../redux/thunks/photos';
import type { ImageSource } from '../../services/device/photos';

type PickerProblem = { type: 'denied'; source: ImageSource } | { type: 'failed'; error: unknown };

interface PhotoPickerOptions {
  /** Receives the URLs of the photos kept so far, so that a later failure loses none of them. */
  onAdd: (urls: string[]) => Promise<unknown>;
  /** Awaited before the picker opens, and called again once its photos have been added. */
  onPickerToggle?: (isOpen: boolean) => Promise<void> | void;
}

interface PhotoPicker {
  /** The source that is open, or whose photos are being stored. */
  activeSource: ImageSource | null;
  problem: PickerProblem | null;
  pickPhotos: (source: ImageSource, maxCount: number) => Promise<void>;
}

export function usePhotoPicker({ onAdd, onPickerToggle }: PhotoPickerOptions): PhotoPicker {
  const { imagePicker } = useServices();
  const dispatch = useAppDispatch();
  const [activeSource, setActiveSource] = useState<ImageSource | null>(null);
  const [problem, setProblem] = useState<PickerProblem | null>(null);
  const isPickingRef = useRef(false);

  async function addPickedPhotos(source: ImageSource, maxCount: number): Promise<void> {
    const result = await imagePicker.pickImages(source, maxCount);
    if (result.status === 'denied') setProblem({ type: 'denied', source });
    const urls: string[] = [];
    for (const uri of result.status === 'picked' ? result.uris : []) {
      urls.push(await dispatch(addPhoto(uri)));
      await onAdd([...urls]);
    }
  }

  async function pickPhotos(source: ImageSource, maxCount: number): Promise<void> {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    Keyboard.dismiss();
    setProblem(null);
    setActiveSource(source);
    await onPickerToggle?.(true);
    await addPickedPhotos(source, maxCount).catch((error: unknown) =>
      setProblem({ type: 'failed', error }),
    );
    await onPickerToggle?.(false);
    setActiveSource(null);
    isPickingRef.current = false;
  }

  return { activeSource, problem, pickPhotos };
}
