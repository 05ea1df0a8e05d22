import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { memberRemoved } from '../../store/memberRemoved';
import { useActionListener } from '../useActionListener';
import { useRootNavigation } from '../useRootNavigation';

/** Closes the screen once the member has removed `peerId`, here or on a screen above it. */
export function useCloseOnRemoval(peerId: string): void {
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const [isRemoved, setIsRemoved] = useState(false);

  useActionListener(memberRemoved, ({ userId }) => {
    if (userId === peerId) setIsRemoved(true);
  });
  useEffect(() => {
    if (isRemoved && isFocused) navigation.goBack();
  }, [isRemoved, isFocused, navigation]);
}
