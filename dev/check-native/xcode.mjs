import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { ensure, readText } from './project.mjs';

export const XCODE_PROJECT = 'ios/Aislewalk.xcodeproj';

/** What the app's target is built from, with paths relative to the project's root. */
export const readXcodeProject = () => {
    const { objects, rootObject } = parse(readText(`${XCODE_PROJECT}/project.pbxproj`));
    const lookUp = id => {
        ensure(objects[id], `project.pbxproj names the missing object ${id}`);
        return objects[id];
    };

    const pathById = new Map();
    const collect = (id, folder) => {
        const { sourceTree, path: name = '', children } = lookUp(id);
        // Build products and the Pods folder exist only after a build.
        if (sourceTree !== '<group>' || name === 'Pods') return;
        const location = path.posix.join(folder, name);
        if (children) children.forEach(child => collect(child, location));
        else pathById.set(id, location);
    };
    const { mainGroup, targets } = lookUp(rootObject);
    collect(mainGroup, 'ios');

    const target = lookUp(targets[0]);
    const filesOf = isa =>
        target.buildPhases
            .map(lookUp)
            .find(phase => phase.isa === isa)
            .files.map(id => pathById.get(lookUp(id).fileRef));
    return {
        targets,
        files: [...pathById.values()],
        sources: filesOf('PBXSourcesBuildPhase'),
        resources: filesOf('PBXResourcesBuildPhase'),
        settings: lookUp(target.buildConfigurationList).buildConfigurations.map(
            id => lookUp(id).buildSettings,
        ),
    };
};
