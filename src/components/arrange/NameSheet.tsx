import { useState } from 'react';
import { asOneLine } from '../../domain/lines';
import type { NameProblem } from '../../domain/names';
import { closing } from '../../store/overlay.store';
import { commonStrings } from '../../strings/common.strings';
import { Field } from '../shared/Field';
import { Pill } from '../shared/Pill';
import { Sheet } from '../shared/Sheet';

interface NameSheetProps {
    title: string;
    label: string;
    initial: string;
    confirm: string;
    problemWith: (name: string) => NameProblem | null;
    onName: (name: string) => void;
}

export const NameSheet = ({
    title,
    label,
    initial,
    confirm,
    problemWith,
    onName,
}: NameSheetProps) => {
    // Null until the first key or try, so that a new, empty field is not yet an error.
    const [typed, setTyped] = useState<string | null>(null);
    const text = typed ?? initial;
    const problem = problemWith(text);
    const submit = problem ? () => setTyped(text) : closing(() => onName(asOneLine(text)));
    return (
        <Sheet title={title} confirm={<Pill label={confirm} onPress={submit} />}>
            <Field
                autoFocus
                autoCapitalize="none"
                submitBehavior="submit"
                label={label}
                value={text}
                error={typed === null ? undefined : commonStrings.nameProblem(problem)}
                onChangeText={setTyped}
                onSubmitEditing={submit}
            />
        </Sheet>
    );
};
