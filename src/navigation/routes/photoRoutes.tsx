import { AlbumScreen } from '../../screens/album/AlbumScreen';
import { AlbumViewerScreen } from '../../screens/album/AlbumViewerScreen';
import { CameraScreen } from '../../screens/camera/CameraScreen';
import { EditProfileScreen, type EditProfileTab } from '../../screens/myProfile/EditProfileScreen';
import { RootStack } from '../RootStack';

export type PhotoRouteParams = {
  /** A saved photo leads to My Profile, unless `returnsToCaller` is set. */
  Camera: { returnsToCaller: boolean } | undefined;
  EditProfile: { tab: EditProfileTab } | undefined;
  Album: { userId: string; name: string };
  AlbumViewer: { userId: string; initialIndex: number };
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
    <RootStack.Screen
      name="AlbumViewer"
      component={AlbumViewerScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
  </>
);
