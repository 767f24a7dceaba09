export const fileRefusals = {
  notPkcs12: {
    en: "This is not a PFX or P12 file. For a PEM or CER file, choose “Only a certificate” below",
    ru: "Это не файл PFX или P12. Для файла PEM или CER выберите ниже «Только сертификат»",
  },
  wrongPassword: {
    en: "The password is wrong. Choose the file again and retype it",
    ru: "Неверный пароль. Выберите файл и введите пароль заново",
  },
  legacyEncryption: {
    en: "The file is encrypted with RC2 or 3DES. Export it again with AES-256",
    ru: "Файл зашифрован RC2 или 3DES. Экспортируйте его заново с шифрованием AES-256",
  },
  noKeyPair: {
    en: "The file must hold one private key and that key’s certificate",
    ru: "В файле должен быть один закрытый ключ и его сертификат",
  },
  unsupportedKey: {
    en: "The key must be RSA of at least 2,048 bits, or ECDSA on a NIST curve",
    ru: "Нужен ключ RSA от 2048 бит или ECDSA на кривой NIST",
  },
  notCertificate: {
    en: "This is not a PEM or CER certificate. For a PFX or P12 file, choose “A certificate and its key” below",
    ru: "Это не сертификат PEM или CER. Для файла PFX или P12 выберите ниже «Сертификат с ключом»",
  },
  severalCertificates: {
    en: "The file holds several certificates. Import them one at a time",
    ru: "В файле несколько сертификатов. Импортируйте их по одному",
  },
  notAuthority: {
    en: "This certificate cannot issue others. Choose the certificate of the authority that issued it",
    ru: "Этим сертификатом нельзя выпускать другие. Выберите сертификат центра, который его выдал",
  },
  untrusted: {
    en: "The certificate is not meant for signing, or its authority is not trusted. Import the authority’s certificate first",
    ru: "Сертификат не предназначен для подписи, или его центр не в списке доверенных. Сначала импортируйте сертификат центра",
  },
  notValidNow: { en: "The certificate is not valid now", ru: "Сертификат сейчас недействителен" },
  alreadyKnown: {
    en: "This certificate is already registered",
    ru: "Этот сертификат уже зарегистрирован",
  },
};
