import { Modal, Platform } from 'react-native';

// React Native's mock of Modal never reports that it has closed, which iOS does a moment later.

const presented = new Set();

/** iOS can freeze if one of its own sheets opens while one of ours is open or closing. */
export const isAModalPresented = () => presented.size > 0;
export const resetModals = () => presented.clear();

function dismiss(modal) {
  setTimeout(() => presented.delete(modal) && modal.props.onDismiss?.(), 20);
}

if (Platform.OS === 'ios')
  Object.assign(Modal.prototype, {
    componentDidMount() {
      presented.add(this);
    },
    componentDidUpdate() {
      if (this.props.visible === false) dismiss(this);
    },
    componentWillUnmount() {
      dismiss(this);
    },
  });
