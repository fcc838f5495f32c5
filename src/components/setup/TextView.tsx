import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { useDictation, useIsDictating } from '../../store/dictation.store';
import { useEditing } from '../../store/editor.store';
import { setupStrings } from '../../strings/setup.strings';
import { space } from '../../theme/spacing';
import type { Store } from '../../types/records';
import { Note } from '../shared/Note';
import { NameField } from './NameField';
import { OrderEditor } from './OrderEditor';

export const TextView = ({ store, modeRow }: { store: Store; modeRow: ReactNode }) => {
    const page = useRef<ScrollView>(null);
    const editor = useRef<TextInput>(null);
    const spokenCut = useDictation(walk => Number(walk.lastWasCut));
    const isListening = useIsDictating();
    const cut = useEditing(store, editing => editing.cut) + spokenCut;
    const over = useEditing(store, editing => editing.over);

    // When the keyboard leaves too little room, the name scrolls away and not the editor.
    const keepEditorInView = () => {
        if (isListening || editor.current?.isFocused()) {
            page.current?.scrollToEnd({ animated: false });
        }
    };

    return (
        <ScrollView
            ref={page}
            keyboardShouldPersistTaps="handled"
            onLayout={keepEditorInView}
            onContentSizeChange={keepEditorInView}
            contentContainerStyle={styles.page}
        >
            <NameField store={store} />
            {modeRow}
            <View style={styles.editor}>
                <OrderEditor store={store} field={editor} />
                {over > 0 && <Note tone="error" text={setupStrings.over(over)} />}
                {over === 0 && cut > 0 && <Note tone="warning" text={setupStrings.cut(cut)} />}
            </View>
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    page: { flexGrow: 1, paddingHorizontal: space.md, paddingVertical: space.sm },
    editor: { flexGrow: 1, gap: space.xs },
});
