import { useState } from 'react';
import { readList } from '../../domain/import/readList';
import { fileStrings } from '../../strings/files.strings';
import { setupStrings } from '../../strings/setup.strings';
import type { ImportPreview } from '../../types/files';
import type { StoreId } from '../../types/records';
import { Menu } from '../shared/Menu';
import { Note } from '../shared/Note';
import { SwitchRow } from '../shared/SwitchRow';
import { ReplaceSheet } from './ReplaceSheet';

interface ImportSheetProps {
    storeId: StoreId;
    file: { name: string | null; text: string };
    /** The file read with its default choices. */
    initial: ImportPreview;
}

export const ImportSheet = ({ storeId, file, initial }: ImportSheetProps) => {
    const [{ list, choices, offered, notes }, setPreview] = useState(initial);
    return (
        <ReplaceSheet
            storeId={storeId}
            source={file.name}
            list={list}
            reason="import"
            done={setupStrings.imported(list.itemOrder.length)}
        >
            {offered.length > 0 && (
                <Menu>
                    {offered.map(choice => (
                        <SwitchRow
                            key={choice}
                            label={fileStrings.choice[choice]}
                            on={choices[choice]}
                            onChange={on =>
                                setPreview(readList(file.text, { ...choices, [choice]: on }))
                            }
                        />
                    ))}
                </Menu>
            )}
            {notes.map(note => (
                <Note
                    key={note.kind}
                    tone={note.level === 'warning' ? 'warning' : 'muted'}
                    text={fileStrings.note(note)}
                />
            ))}
        </ReplaceSheet>
    );
};
