export { CertificatesScreen as default } from "@/features/signing/certificates-screen";
