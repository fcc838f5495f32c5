import { useEffect, useState } from 'react';
import { afterPaint } from '../services/core/frame.service';

/**
 * Follows `value` one paint behind. Use it in place of useDeferredValue for FlashList's data:
 * FlashList changes its layouts as it renders, and crashes if React abandons that render.
 */
export const useAfterPaint = <Value>(value: Value, atFirst = value, pauseMs = 0) => {
    const [painted, setPainted] = useState(atFirst);
    useEffect(
        () => (painted === value ? undefined : afterPaint(() => setPainted(value), pauseMs)),
        [painted, value, pauseMs],
    );
    return painted;
};
