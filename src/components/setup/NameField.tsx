import { useState } from 'react';
import { storeNameProblem } from '../../domain/names';
import { renameStore } from '../../store/lists.store';
import { commonStrings } from '../../strings/common.strings';
import { setupStrings } from '../../strings/setup.strings';
import type { Store } from '../../types/records';
import { Field } from '../shared/Field';

export const NameField = ({ store }: { store: Store }) => {
    const [typing, setTyping] = useState<{ text: string; oldName: string } | null>(null);
    const problem = typing && storeNameProblem(typing.text);
    return (
        <Field
            label={setupStrings.name}
            value={typing?.text ?? store.name}
            error={commonStrings.nameProblem(problem)}
            autoCapitalize="words"
            autoCorrect={false}
            onChangeText={text => {
                const oldName = typing?.oldName ?? store.name;
                setTyping({ text, oldName });
                // Erasing a name letter by letter must not leave its first letter as the name.
                renameStore(store.id, storeNameProblem(text) ? oldName : text);
            }}
            onBlur={() => !problem && setTyping(null)}
        />
    );
};
