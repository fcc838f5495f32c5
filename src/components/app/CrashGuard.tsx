import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { recoveryStrings } from '../../strings/recovery.strings';
import { Halt } from './Halt';

export class CrashGuard extends Component<{ children: ReactNode }> {
    override state = { crashed: false };

    static getDerivedStateFromError = () => ({ crashed: true });

    override render() {
        if (!this.state.crashed) return this.props.children;
        return (
            <Halt
                icon={TriangleAlert}
                title={recoveryStrings.crashTitle}
                detail={recoveryStrings.crashDetail}
                onRetry={() => this.setState({ crashed: false })}
            />
        );
    }
}
