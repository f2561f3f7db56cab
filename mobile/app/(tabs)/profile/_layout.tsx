import { onDemand } from '../_components/on-demand';
import { tabStack } from '../_components/tab-stack';

export default tabStack('ProfileTab', onDemand('Profile', 'Passkeys', 'Support', 'TicketForm'));
