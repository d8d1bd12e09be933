import type {ReactNode} from 'react';
import type {SimulatedPhone} from '../phone/simulatedPhone';

interface LockScreenProps {
  phone: SimulatedPhone;
  children: ReactNode;
}

const LockScreen = ({children}: LockScreenProps) => children;

export default LockScreen;
