const AccountsSection = () => null;

export default AccountsSection;
