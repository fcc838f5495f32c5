import { useEffect, useEffectEvent, type RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { inputService } from '../../services/device/input.service';
import { useDictation, useIsDictating } from '../../store/dictation.store';
import { finishTyping, typeText, useEditing } from '../../store/editor.store';
import { dismissToast } from '../../store/toast.store';
import { setupStrings } from '../../strings/setup.strings';
import { space } from '../../theme/spacing';
import { textLength } from '../../theme/textLength';
import type { Store } from '../../types/records';
import { Input } from '../shared/Input';

interface OrderEditorProps {
    store: Store;
    field: RefObject<TextInput | null>;
}

export const OrderEditor = ({ store, field }: OrderEditorProps) => {
    const text = useEditing(store, editing => editing.text);
    const spoken = useDictation(walk => walk.spoken);
    const isListening = useIsDictating();

    const followSpeech = useEffectEvent(() => {
        if (field.current) inputService.showEnd(field.current, text.length);
    });
    useEffect(() => {
        if (isListening || spoken.length > 0) followSpeech();
    }, [isListening, spoken]);

    // The field fills a box of its own and scrolls inside it. One that grows with its text jumps.
    return (
        <View style={styles.box}>
            <Input
                ref={field}
                multiline
                autoCapitalize="none"
                autoCorrect={false}
                spellCheck={false}
                label={setupStrings.editor}
                placeholder={setupStrings.editorHint}
                value={text}
                onChangeText={typed => {
                    // An Undo on offer is about the list as it was before this typing.
                    dismissToast();
                    typeText(store.id, typed);
                }}
                onBlur={() => finishTyping(store.id)}
                style={styles.editor}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    box: { flexGrow: 1, minHeight: 112 },
    editor: {
        position: 'absolute',
        width: '100%',
        height: '100%',
        paddingVertical: space.sm,
        verticalAlign: 'top',
        lineHeight: textLength(26),
    },
});
