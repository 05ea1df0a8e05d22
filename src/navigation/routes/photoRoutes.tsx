import { CameraScreen } from '../../screens/camera/CameraScreen';
import { EditProfileScreen } from '../../screens/myProfile/EditProfileScreen';
import { AlbumScreen } from '../../screens/album/AlbumScreen';
import { RootStack } from '../RootStack';

export type PhotoRouteParams = {
  Camera: undefined;
  EditProfile: undefined;
  Album: { userId: string; name: string };
};

export const cameraRoutes = (
  <>
    <RootStack.Screen name="Camera" component={CameraScreen} />
  </>
);

export const photoRoutes = (
  <>
    <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
    <RootStack.Screen name="Album" component={AlbumScreen} />
  </>
);
