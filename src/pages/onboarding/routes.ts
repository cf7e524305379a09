import type { RouteDefinition } from '@/navigation/types';
import { CompanyReviewScreen } from './CompanyReviewScreen';
import { InvitationOfferScreen } from './InvitationOfferScreen';
import { OnboardingScreen } from './OnboardingScreen';

export const onboardingRoutes: RouteDefinition[] = [
  { name: 'Onboarding', component: OnboardingScreen, access: 'user' },
  { name: 'CompanyReview', component: CompanyReviewScreen, access: 'manageCompany', path: 'verification' },
  { name: 'InvitationOffer', component: InvitationOfferScreen, access: 'user', path: 'invitations' },
];
