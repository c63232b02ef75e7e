import { screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';

export const viewShot = {
  fails: false,
  reset() {
    viewShot.fails = false;
  },
};

function textsIn(node) {
  if (typeof node === 'string') return [node];
  const texts = node.children.flatMap(textsIn);
  return node.type === 'Text' ? [texts.join('')] : texts;
}

export const library = {
  /** The "picture" is JSON: its size in pixels and the texts inside the view. */
  async captureRef(view, { width, height }) {
    if (viewShot.fails) throw new Error('Failed to snapshot view');
    const node = screen.UNSAFE_root.find(({ instance }) => instance === view);
    // Android flattens a plain view away, and then can't find it.
    if (node.props.collapsable !== false) throw new Error('No view found with reactTag');
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const picture = {
      width: Math.round(width * scale),
      height: Math.round(height * scale),
      texts: textsIn(node),
    };
    return Buffer.from(JSON.stringify(picture)).toString('base64');
  },
};
