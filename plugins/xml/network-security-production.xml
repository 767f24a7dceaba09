<?xml version="1.0" encoding="utf-8"?>
<!-- Android distrusts user-installed CAs by default, and corporate gateways often rely on one. -->
<network-security-config>
  <base-config cleartextTrafficPermitted="false">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
