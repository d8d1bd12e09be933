<network-security-config>
    <!-- Tally lights use http:// and ws://, and this file cannot name an address range. -->
    <base-config cleartextTrafficPermitted="true" />
    <domain-config cleartextTrafficPermitted="false">
        <domain includeSubdomains="true">google.com</domain>
        <domain includeSubdomains="true">googleapis.com</domain>
        <domain includeSubdomains="true">twitch.tv</domain>
        <domain includeSubdomains="true">youtube.com</domain>
    </domain-config>
</network-security-config>
