import {useRef} from 'react';

const SLACK = 40;

/** Props that keep a `list` at its end when the keyboard or a longer draft takes room from it. */
export function useStayAtEnd(list) {
  const isAtEnd = useRef(true);
  return {
    onScroll({nativeEvent: {contentOffset, contentSize, layoutMeasurement}}) {
      isAtEnd.current =
        contentSize.height - contentOffset.y - layoutMeasurement.height < SLACK;
    },
    onLayout() {
      if (isAtEnd.current) list.current?.scrollToEnd({animated: false});
    },
  };
}
