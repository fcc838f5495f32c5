import type { StyleProp, TextStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

/** A quiet line of news, announced when it appears. */
export const Remark = ({ text, style }: { text: string; style?: StyleProp<TextStyle> }) => {
    useAnnouncement(text);
    return (
        <AppText role="status" size="caption" color="muted" style={style}>
            {text}
        </AppText>
    );
};
