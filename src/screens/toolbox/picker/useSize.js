import {useState} from 'react';

/** `[size, onLayout]` for a view. The size is null until it has been measured. */
export function useSize() {
  const [size, setSize] = useState(null);
  function onLayout({nativeEvent: {layout}}) {
    // A screen that is covered by another can measure as nothing.
    if (layout.width > 0) setSize({width: layout.width, height: layout.height});
  }
  return [size, onLayout];
}
