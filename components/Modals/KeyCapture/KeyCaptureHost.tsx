import type {ReactNode} from 'react';

const KeyCaptureHost = ({children}: {children: ReactNode}) => children;

export default KeyCaptureHost;
