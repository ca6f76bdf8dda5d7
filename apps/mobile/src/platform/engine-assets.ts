import Device from '../../modules/specs/NativeDevice';

/** An absolute path to one file of the engine's build, which can be read at offsets. */
export const engineAssetPath = (name: string): Promise<string> => Device.engineAssetPath(name);
