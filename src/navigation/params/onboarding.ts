export type OnboardingParams = {
  Onboarding: { companyId?: string } | undefined;
  CompanyReview: undefined;
  InvitationOffer: undefined;
};
