export type OnboardingParams = {
  /** `companyId` resubmits the current company after its rejection. */
  Onboarding: { companyId?: string } | undefined;
  CompanyReview: undefined;
  InvitationOffer: { invitationId: string } | undefined;
};
