import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useEntrance } from '../../hooks/useEntrance';
import { closing } from '../../store/overlay.store';
import { commonStrings } from '../../strings/common.strings';
import { radius, space } from '../../theme/spacing';
import { themed } from '../../theme/themed';
import { AppText } from './AppText';
import { Emblem } from './Emblem';
import { Overlay } from './Overlay';
import { Pill, type Action } from './Pill';
import { PillRow } from './PillRow';

interface DialogProps {
    icon: LucideIcon;
    title: string;
    detail?: string;
    danger?: boolean;
    /** Without it the dialog only tells, and has one button. */
    confirm?: Action;
    dismiss?: Partial<Action>;
}

export const Dialog = ({ icon, title, detail, danger, confirm, dismiss }: DialogProps) => {
    const styles = useStyles();
    const dismissLabel = dismiss?.label ?? (confirm ? commonStrings.cancel : commonStrings.ok);
    return (
        <Overlay label={title} align="center">
            <Animated.View style={[styles.dialog, useEntrance(space.lg)]}>
                <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
                    <Emblem icon={icon} danger={danger} />
                    <AppText role="heading" aria-level={2} size="title" bold centered inBar>
                        {title}
                    </AppText>
                    {Boolean(detail) && (
                        <AppText size="label" color="muted" centered>
                            {detail}
                        </AppText>
                    )}
                </ScrollView>
                <View style={styles.buttons}>
                    <PillRow>
                        <Pill
                            small
                            look="quiet"
                            label={dismissLabel}
                            onPress={closing(dismiss?.onPress)}
                        />
                        {confirm && (
                            <Pill
                                small
                                look={danger ? 'danger' : 'main'}
                                label={confirm.label}
                                onPress={closing(confirm.onPress)}
                            />
                        )}
                    </PillRow>
                </View>
            </Animated.View>
        </Overlay>
    );
};

const useStyles = themed(colors => ({
    dialog: {
        flexShrink: 1,
        alignSelf: 'center',
        width: '88%',
        maxWidth: 400,
        marginBottom: space.xl,
        borderRadius: radius.sheet,
        backgroundColor: colors.surface,
    },
    content: { gap: space.sm, paddingTop: space.lg, paddingHorizontal: 20 },
    buttons: { padding: 20 },
}));
