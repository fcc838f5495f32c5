import type { PermissionService } from '../../types/speech';

export const permissionService: PermissionService = {
    // Only a known refusal counts here. Otherwise the recogniser prompts, and reports the answer.
    request: async () => {
        try {
            const { state } = await navigator.permissions.query({ name: 'microphone' });
            return state === 'denied' ? 'denied' : 'granted';
        } catch {
            return 'granted';
        }
    },
    openSettings: () => Promise.resolve(false),
};
