import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { Freeze } from 'react-freeze';
import { type StyleProp, View, type ViewStyle } from 'react-native';

/** Stops rendering `children` while the navigator has taken their screen out of the layout. Their state is kept. */
export function FreezeWhileHidden({
  style,
  children,
}: {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  const viewRef = useRef<View>(null);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isHidden, setIsHidden] = useState(false);

  useLayoutEffect(() => {
    const updateVisibility = (): void => setIsHidden(!isFocused && viewRef.current?.offsetHeight === 0);
    updateVisibility();
    // An unfocused tab is hidden only when the parent stack covers the tabs.
    return navigation.getParent()?.addListener('state', updateVisibility);
  }, [navigation, isFocused]);

  return (
    <View ref={viewRef} style={style}>
      <Freeze freeze={isHidden}>{children}</Freeze>
    </View>
  );
}
