import { useState } from 'react';
import { ArrangeFooter } from '../../components/arrange/ArrangeFooter';
import { ArrangeView } from '../../components/arrange/ArrangeView';
import { LeaveGuard } from '../../components/setup/LeaveGuard';
import { ModeRow, type SetupMode } from '../../components/setup/ModeRow';
import { SetupHeader } from '../../components/setup/SetupHeader';
import { TextFooter } from '../../components/setup/TextFooter';
import { TextView } from '../../components/setup/TextView';
import { Frame } from '../../components/shared/Frame';
import { useActiveStore } from '../../store/settings.store';

export const SetupScreen = () => {
    const store = useActiveStore();
    const [mode, setMode] = useState<SetupMode>('text');
    const [Body, Footer] = mode === 'text' ? [TextView, TextFooter] : [ArrangeView, ArrangeFooter];
    return (
        <Frame
            plain
            header={<SetupHeader storeId={store.id} onSwitched={() => setMode('text')} />}
            footer={<Footer store={store} />}
        >
            <LeaveGuard store={store} />
            <Body
                key={store.id}
                store={store}
                modeRow={<ModeRow store={store} mode={mode} onMode={setMode} />}
            />
        </Frame>
    );
};
