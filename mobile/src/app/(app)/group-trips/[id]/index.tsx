export { ProposalScreen as default } from '@/group-trips/proposal-screen';
