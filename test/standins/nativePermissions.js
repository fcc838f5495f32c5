// The native side of react-native-permissions. Importing this file installs it, so import it
// before the library.
import { NativeModules } from 'react-native';

let statusOf = () => 'granted';
let requested = [];

NativeModules.RNPermissions = {
    request: async permission => {
        requested.push(permission);
        return statusOf(permission);
    },
};

const answerWith = answer => {
    statusOf = answer;
    requested = [];
};

export const permissions = {
    grant: () => answerWith(() => 'granted'),
    deny: () => answerWith(() => 'blocked'),
    /** Takes a function from a permission's name to its status, or to a promise of it. */
    answerWith,
    requested: () => requested,
};
