export { MemberSettingsScreen as default } from '../../../../features/family/member-settings-screen';
