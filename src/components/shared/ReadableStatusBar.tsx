import { useContext } from 'react';
import { StatusBar } from 'react-native';
import { SchemeContext } from '../../theme/themed';

export const ReadableStatusBar = ({ onOrange }: { onOrange?: boolean }) => {
    const isDark = useContext(SchemeContext) === 'dark';
    return <StatusBar barStyle={onOrange || isDark ? 'light-content' : 'dark-content'} />;
};
