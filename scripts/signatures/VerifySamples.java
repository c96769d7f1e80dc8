import java.math.BigInteger;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.Map;
import java.util.TreeMap;
import org.bouncycastle.asn1.ASN1Encodable;
import org.bouncycastle.asn1.ASN1ObjectIdentifier;
import org.bouncycastle.asn1.ASN1OctetString;
import org.bouncycastle.asn1.cms.AttributeTable;
import org.bouncycastle.asn1.cms.CMSAttributes;
import org.bouncycastle.asn1.cms.ContentInfo;
import org.bouncycastle.asn1.ess.SigningCertificateV2;
import org.bouncycastle.asn1.pkcs.PKCSObjectIdentifiers;
import org.bouncycastle.asn1.ua.DSTU4145Params;
import org.bouncycastle.cert.X509CertificateHolder;
import org.bouncycastle.cms.CMSSignedData;
import org.bouncycastle.cms.SignerInformation;
import org.bouncycastle.crypto.Digest;
import org.bouncycastle.crypto.agreement.ECDHCBasicAgreement;
import org.bouncycastle.crypto.digests.DSTU7564Digest;
import org.bouncycastle.crypto.digests.GOST3411Digest;
import org.bouncycastle.crypto.engines.DSTU7624Engine;
import org.bouncycastle.crypto.macs.DSTU7564Mac;
import org.bouncycastle.crypto.modes.CBCBlockCipher;
import org.bouncycastle.crypto.params.ECPrivateKeyParameters;
import org.bouncycastle.crypto.params.ECPublicKeyParameters;
import org.bouncycastle.crypto.params.KeyParameter;
import org.bouncycastle.crypto.params.ParametersWithIV;
import org.bouncycastle.crypto.signers.DSTU4145Signer;
import org.bouncycastle.crypto.util.PublicKeyFactory;
import org.bouncycastle.tsp.TimeStampToken;
import org.bouncycastle.util.Arrays;
import org.bouncycastle.util.BigIntegers;
import org.bouncycastle.util.encoders.Hex;

/** Checks the output of writeSamples.ts with BouncyCastle, which shares no code with the app. */
public class VerifySamples {
  public static void main(String[] arguments) throws Exception {
    Map<String, Integer> countsByKind = new TreeMap<>();
    for (String line : Files.readAllLines(Path.of(arguments[0]))) {
      String[] fields = line.split(" ", -1);
      if (!checkSample(fields)) throw new AssertionError("BouncyCastle disagrees with sample: " + line);
      countsByKind.merge(fields[0], 1, Integer::sum);
    }
    if (countsByKind.isEmpty()) throw new AssertionError("No samples in " + arguments[0]);
    System.out.println("BouncyCastle agrees with every sample: " + countsByKind);
  }

  static boolean checkSample(String[] fields) throws Exception {
    byte[] output = Hex.decode(fields[fields.length - 1]);
    return switch (fields[0]) {
      case "cades-bes" -> verifySignature(new CMSSignedData(output), fields[1]);
      case "cades-t" -> verifyTimestampedSignature(new CMSSignedData(output), fields[1]);
      case "altered" -> !verifySignature(new CMSSignedData(output), fields[1]);
      case "hash" -> Arrays.areEqual(output, computeHash(fields[1], Hex.decode(fields[2])));
      case "kmac" -> Arrays.areEqual(output, computeKmac(Hex.decode(fields[1]), Hex.decode(fields[2])));
      case "kalyna-cbc" ->
          Arrays.areEqual(output, encryptKalyna(Hex.decode(fields[1]), Hex.decode(fields[2]), Hex.decode(fields[3])));
      case "agreement" -> Arrays.areEqual(output, deriveSecret(new BigInteger(fields[1], 16), Hex.decode(fields[2])));
      default -> throw new IllegalArgumentException("Unknown sample kind=" + fields[0]);
    };
  }

  static boolean verifySignature(CMSSignedData message, String hashName) throws Exception {
    SignerInformation signer = message.getSignerInfos().iterator().next();
    X509CertificateHolder certificate = message.getCertificates().getMatches(null).iterator().next();
    AttributeTable attributes = signer.getSignedAttributes();
    byte[] messageDigest = ASN1OctetString.getInstance(getValue(attributes, CMSAttributes.messageDigest)).getOctets();
    var certificateReference =
        SigningCertificateV2.getInstance(getValue(attributes, PKCSObjectIdentifiers.id_aa_signingCertificateV2));

    // The signature is r, then s, each little-endian.
    byte[] reversed = Arrays.reverse(signer.getSignature());
    int halfLength = reversed.length / 2;
    BigInteger s = new BigInteger(1, reversed, 0, halfLength);
    BigInteger r = new BigInteger(1, reversed, halfLength, halfLength);
    DSTU4145Signer verifier = new DSTU4145Signer();
    verifier.init(false, PublicKeyFactory.createKey(certificate.getSubjectPublicKeyInfo()));

    return signer.getSID().match(certificate)
        && Arrays.areEqual(messageDigest, computeHash(hashName, (byte[]) message.getSignedContent().getContent()))
        && Arrays.areEqual(
            certificateReference.getCerts()[0].getCertHash(), computeHash(hashName, certificate.getEncoded()))
        && verifier.verifySignature(computeHash(hashName, signer.getEncodedSignedAttributes()), r, s);
  }

  static boolean verifyTimestampedSignature(CMSSignedData message, String hashName) throws Exception {
    SignerInformation signer = message.getSignerInfos().iterator().next();
    ASN1Encodable value = getValue(signer.getUnsignedAttributes(), PKCSObjectIdentifiers.id_aa_signatureTimeStampToken);
    byte[] imprint = new TimeStampToken(ContentInfo.getInstance(value)).getTimeStampInfo().getMessageImprintDigest();
    return verifySignature(message, hashName) && Arrays.areEqual(imprint, computeHash(hashName, signer.getSignature()));
  }

  static ASN1Encodable getValue(AttributeTable attributes, ASN1ObjectIdentifier oid) {
    return attributes.get(oid).getAttrValues().getObjectAt(0);
  }

  static byte[] computeHash(String hashName, byte[] message) {
    Digest digest = hashName.equals("kupyna") ? new DSTU7564Digest(256) : new GOST3411Digest(unpackDefaultSBox());
    byte[] output = new byte[digest.getDigestSize()];
    digest.update(message, 0, message.length);
    digest.doFinal(output, 0);
    return output;
  }

  static byte[] unpackDefaultSBox() {
    byte[] packed = DSTU4145Params.getDefaultDKE();
    byte[] nibbles = new byte[packed.length * 2];
    for (int index = 0; index < packed.length; index++) {
      nibbles[2 * index] = (byte) ((packed[index] >> 4) & 15);
      nibbles[2 * index + 1] = (byte) (packed[index] & 15);
    }
    return nibbles;
  }

  static byte[] computeKmac(byte[] key, byte[] message) {
    DSTU7564Mac mac = new DSTU7564Mac(256);
    byte[] output = new byte[mac.getMacSize()];
    mac.init(new KeyParameter(key));
    mac.update(message, 0, message.length);
    mac.doFinal(output, 0);
    return output;
  }

  static byte[] encryptKalyna(byte[] key, byte[] iv, byte[] plaintext) {
    CBCBlockCipher cipher = new CBCBlockCipher(new DSTU7624Engine(256));
    cipher.init(true, new ParametersWithIV(new KeyParameter(key), iv));
    byte[] output = new byte[plaintext.length];
    for (int offset = 0; offset < plaintext.length; offset += cipher.getBlockSize()) {
      cipher.processBlock(plaintext, offset, output, offset);
    }
    return output;
  }

  static byte[] deriveSecret(BigInteger scalar, byte[] certificate) throws Exception {
    var keyInfo = new X509CertificateHolder(certificate).getSubjectPublicKeyInfo();
    var publicKey = (ECPublicKeyParameters) PublicKeyFactory.createKey(keyInfo);
    ECDHCBasicAgreement agreement = new ECDHCBasicAgreement();
    agreement.init(new ECPrivateKeyParameters(scalar, publicKey.getParameters()));
    return BigIntegers.asUnsignedByteArray(agreement.calculateAgreement(publicKey));
  }
}
