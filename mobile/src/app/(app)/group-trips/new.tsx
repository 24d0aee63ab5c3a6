export { NewProposalScreen as default } from '@/group-trips/new-proposal-screen';
