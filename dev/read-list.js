// Prints the items that importing a file would save by default. See docs/text-format.md.
import { openAsBlob } from 'node:fs';
import { basename, resolve } from 'node:path';
import { readList } from '../src/domain/import/readList';
import { MAX_LIST_FILE_BYTES } from '../src/domain/limits';
import { openFile } from '../src/services/device/file.service.web';
import { refused } from '../src/services/device/fileRules';
import { fileStrings } from '../src/strings/files.strings';

const request = { extension: 'txt', maxBytes: MAX_LIST_FILE_BYTES };

const stop = (message, exitCode) => {
    console.error(message);
    process.exitCode = exitCode;
};

const refuse = reason => stop(fileStrings.refusal(reason, request), 1);

const openPath = async path => {
    try {
        return await openFile(new File([await openAsBlob(path)], basename(path)), request);
    } catch {
        return refused('unreadable');
    }
};

const printList = async path => {
    const opened = await openPath(path);
    if (opened.status === 'refused') return refuse(opened.reason);

    const { list, choices, offered, notes } = readList(opened.text);
    if (list.itemOrder.length === 0) return refuse('empty');
    console.log(list.itemOrder.join('\n'));
    for (const note of notes) console.error(`${note.level}: ${fileStrings.note(note)}`);
    for (const choice of offered) {
        console.error(`switch: ${fileStrings.choice[choice]} (${choices[choice] ? 'on' : 'off'})`);
    }
};

const files = process.argv.slice(2);
// npm runs a script in the project's root, and keeps the caller's folder in INIT_CWD.
if (files.length === 1) printList(resolve(process.env.INIT_CWD ?? '.', files[0]));
else stop('Usage: npm run -s read-list -- FILE', 2);
