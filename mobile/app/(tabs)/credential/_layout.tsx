import { tabStack } from '../_components/tab-stack';
import CredentialScreen from '.';

export default tabStack('CredentialTab', { Credential: CredentialScreen });
