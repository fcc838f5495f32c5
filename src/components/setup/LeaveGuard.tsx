import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { systemService } from '../../services/device/system.service';
import { resetArranging } from '../../store/arrange.store';
import { endDictation } from '../../store/dictation.store';
import { discardTyped, saveTyped, useEditing } from '../../store/editor.store';
import { endBout } from '../../store/lists.store';
import { records } from '../../store/records.store';
import type { Store } from '../../types/records';
import { leaveEditor } from './leaveEditor';

/** Sees that every way out of a store's Setup saves its text and closes the microphone. */
export const LeaveGuard = ({ store }: { store: Store }) => {
    const navigation = useNavigation();
    const { id } = store;
    const hasNews = useEditing(store, editing => editing.pending || editing.cut > 0);
    const isOver = useEditing(store, editing => editing.over > 0);

    usePreventRemove(hasNews, ({ data }) => leaveEditor(() => navigation.dispatch(data.action)));
    useEffect(() => systemService.onBackground(saveTyped), []);
    useEffect(() => (isOver ? systemService.holdOpen() : undefined), [isOver]);

    useEffect(() => {
        const opened = records()[`store:${id}`].itemOrder;
        return () => {
            endDictation();
            saveTyped();
            discardTyped();
            resetArranging();
            if (records()[`store:${id}`].itemOrder !== opened) endBout(id);
        };
    }, [id]);

    return null;
};
