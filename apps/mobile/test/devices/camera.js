import { Component } from 'react';
import { View } from 'react-native';
import { files } from './files';
import { getPermission, neverAsked, requestPermission } from './permission';

export const camera = {
  reset() {
    Object.assign(camera, neverAsked(), {
      /** false makes the view report a mount error. */
      works: true,
      /** The next picture's description, or an Error. */
      scene: { name: 'taken', width: 3024, height: 4032, exif: { Make: 'Phone' } },
    });
  },
};

class CameraView extends Component {
  async componentDidMount() {
    const { granted } = await getPermission(camera);
    this.ready = granted && camera.works;
    if (this.ready) this.props.onCameraReady();
    else this.props.onMountError({ message: 'Camera could not be started' });
  }

  async takePictureAsync() {
    if (!this.ready) throw new Error('Camera is not ready yet');
    if (camera.scene instanceof Error) throw camera.scene;
    return { uri: files.cache('Camera', camera.scene) };
  }

  render() {
    return <View testID={`camera-${this.props.facing}`} style={this.props.style} />;
  }
}

export const library = {
  CameraView,
  Camera: {
    getCameraPermissionsAsync: () => getPermission(camera),
    requestCameraPermissionsAsync: () => requestPermission(camera),
  },
};
