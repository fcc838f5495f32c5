import { useKeepAwake } from '../../services/device/keepAwake.service';

/** Keeps the screen on while mounted. The hook has no reference count, so mount one at a time. */
export const StayAwake = () => {
    useKeepAwake();
    return null;
};
